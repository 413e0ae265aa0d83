import type {ShareBackground, ShareFormat} from '../project/shareFormat';
import type {ReductionCause} from '../renderer/exportSize';

export const SHARE_FORMAT_NAMES: Record<ShareFormat, string> = {
  full: 'Full size',
  post: 'Post 4:5',
  story: 'Story 9:16',
};

export const SHARE_BACKGROUND_NAMES: Record<ShareBackground, string> = {
  paper: 'Paper',
  black: 'Black',
  blur: 'Blur',
};

const SHARE_NOUNS: Record<ShareFormat, {singular: string; plural: string}> = {
  full: {singular: 'photo', plural: 'photos'},
  post: {singular: 'post', plural: 'posts'},
  story: {singular: 'story', plural: 'stories'},
};

/** "Share story", "Share 3 posts". */
export function formatShareLabel(format: ShareFormat, count: number): string {
  const {singular, plural} = SHARE_NOUNS[format];
  return count === 1 ? `Share ${singular}` : `Share ${count} ${plural}`;
}

/** "2 of 5 prints weren't shared". `participle` is "shared" or "saved". */
export function formatFailureTitle(
  failureCount: number,
  totalCount: number,
  participle: string,
): string {
  if (totalCount === 1) {
    return `This print wasn't ${participle}`;
  }
  return `${failureCount} of ${totalCount} prints ${failureCount === 1 ? "wasn't" : "weren't"} ${participle}`;
}

export const REDUCTION_REASONS: Record<ReductionCause, string> = {
  importLimit: 'Reduced on import to fit 25 MP and 16384 px',
  aiResult: 'AI results are about 2048 px on the long side',
  crop: 'Cropped from your original',
  exportLimit: 'Reduced to fit 40 MP with its border',
};
