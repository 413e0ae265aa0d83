import {expect} from '@playwright/test';
import dayjs from 'dayjs';
import sharp from 'sharp';
import type {Project} from '../../src/project/project';
import type {AppDriver, PhotoChoice, PhotoFile} from './AppDriver';
import {createSavedProject, type SeedEdits, seedStorage, serializeProjects} from './seedProjects';

const SAMPLE_MAX_EDGE_PX = 800;

export const UNREADABLE_PHOTO = {
  name: 'IMG_0002.JPG',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

export interface SampleProject {
  /** A file name in dev/photos, without its extension. */
  photoName: string;
  edits?: SeedEdits;
  ageDays?: number;
  isDraft?: boolean;
  /** What happened to the project after its save. */
  update?: (project: Project) => Project;
}

/** Returns a small copy of a sample photo, which keeps a test with many photos fast. */
export async function createSamplePhoto(photoName: string): Promise<PhotoFile> {
  const buffer = await sharp(`dev/photos/${photoName}.jpg`)
    .autoOrient()
    .resize(SAMPLE_MAX_EDGE_PX, SAMPLE_MAX_EDGE_PX, {fit: 'inside'})
    .toBuffer();
  return {name: `${photoName}.jpg`, mimeType: 'image/jpeg', buffer};
}

/** Set-up and the user's actions in the Prints tab. */
export class PrintsDriver {
  private readonly app: AppDriver;

  constructor(app: AppDriver) {
    this.app = app;
  }

  /** Stores the projects, listed newest first, and opens Prints. They have no thumbnails yet. */
  async seedProjects(...samples: SampleProject[]): Promise<void> {
    const nowMs = Date.now();
    const base64ByPath: Record<string, string> = {};
    const projects = await Promise.all(
      samples.map(async ({photoName, edits, ageDays = 0, isDraft, update}, index) => {
        const {buffer} = await createSamplePhoto(photoName);
        const {width, height} = await sharp(buffer).metadata();
        const date = dayjs(nowMs - index)
          .subtract(ageDays, 'day')
          .toDate();
        const savedProject = createSavedProject({width, height}, edits, date);
        const project = update?.(savedProject) ?? savedProject;
        base64ByPath[project.sourceUri] = buffer.toString('base64');
        return isDraft ? {...project, savedAt: null, savedVersion: null} : project;
      }),
    );
    await seedStorage(this.app, {valueByKey: serializeProjects(projects), base64ByPath});
  }

  /** Goes from the project's actions to the review of its batch. */
  async createBatch(projectTitle: string, photos: PhotoChoice[]): Promise<void> {
    await this.app.tapButton(`Actions for ${projectTitle}`);
    await this.duplicateToPhotos(photos);
  }

  /** Goes from a sheet that offers "Duplicate look" to the review of the batch. */
  async duplicateToPhotos(photos: PhotoChoice[]): Promise<void> {
    await this.app.tapButton('Duplicate look to other photos');
    for (const photo of photos) {
      await this.app.choosePhoto(photo);
    }
    await this.app.page.getByRole('button', {name: `Add ${photos.length}`}).click();
    await expect(this.app.getButton(/^Apply to /)).toBeEnabled();
  }

  /** Buys the 20-credit pack, and returns to Prints. */
  async buyCredits(): Promise<void> {
    await this.app.selectTabs('Re-shoot');
    await this.app.buyCredits(20);
    await this.app.selectTabs('Prints');
  }
}
