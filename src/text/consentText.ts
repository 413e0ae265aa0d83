import type {AiEditSubject} from '../project/aiInput';

export function describeConsentSubject(subject: AiEditSubject | undefined): {
  title: string;
  edit: string;
  photos: string;
} {
  if (!subject) {
    return {title: 'Send photos to AI?', edit: 'Each AI edit', photos: 'the photo you edit'};
  }
  const edit = 'This edit';
  const photoCount = subject.projectIds.length;
  return photoCount === 1
    ? {title: 'Send this photo to AI?', edit, photos: 'the photo above'}
    : {title: `Send ${photoCount} photos to AI?`, edit, photos: 'the photos above'};
}
