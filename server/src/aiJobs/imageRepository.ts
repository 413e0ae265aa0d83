import type {Queryable} from '../db/pool.js';

type ImageKind = 'upload' | 'result';

export async function findImage(
  db: Queryable,
  jobId: string,
  kind: ImageKind,
): Promise<Buffer | undefined> {
  const {rows} = await db.query<{jpeg: Buffer}>({
    name: 'find_image',
    text: 'SELECT jpeg FROM ai_job_images WHERE job_id = $1 AND kind = $2',
    values: [jobId, kind],
  });
  return rows[0]?.jpeg;
}

export async function deleteJobImages(db: Queryable, jobId: string): Promise<void> {
  await db.query('DELETE FROM ai_job_images WHERE job_id = $1', [jobId]);
}

export async function deleteImagesOlderThan(db: Queryable, ageHours: number): Promise<void> {
  await db.query(
    'DELETE FROM ai_job_images WHERE created_at <= now() - make_interval(hours => $1)',
    [ageHours],
  );
}
