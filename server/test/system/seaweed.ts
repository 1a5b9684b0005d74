import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import { freePorts } from '../support/free-port';

/** SeaweedFS's `weed` executable. */
export const weed = process.env.TEST_WEED;

const KEYS = { accessKey: 'tests', secretKey: 'tests-secret' };

/** A real S3 store on loopback, which checks signatures. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'food-seaweed-'));
  const identity = {
    name: 'tests',
    credentials: [KEYS],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = await freePorts(8);
  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part, index) => [
    `-${part}.port=${ports[index * 2]}`,
    `-${part}.port.grpc=${ports[index * 2 + 1]}`,
  ]);
  const flags = [
    ...['-ip=127.0.0.1', '-dir=.', '-master.telemetry=false', '-master.raftHashicorp'],
    ...['-master.volumeSizeLimitMB=64', '-volume.max=100', '-volume.minFreeSpace=0'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', ...portFlags],
  ];
  const child = spawn(weed, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  const ended = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await ended;
    await rm(folder, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const credentials = { accessKeyId: KEYS.accessKey, secretAccessKey: KEYS.secretKey };
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  let bucketCount = 0;

  /** The settings of a new, empty bucket. */
  async function createBucket() {
    bucketCount += 1;
    const Bucket = `media-${bucketCount}`;
    await client.send(new CreateBucketCommand({ Bucket }));
    return {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: KEYS.accessKey,
      S3_SECRET_ACCESS_KEY: KEYS.secretKey,
    };
  }

  const patience = { timeout: 100_000, interval: 500 };
  try {
    const { S3_BUCKET: Bucket } = await vi.waitFor(createBucket, patience);
    const write = new PutObjectCommand({ Bucket, Key: 'ready', Body: 'x' });
    await vi.waitFor(() => client.send(write), patience);
  } catch (error) {
    await stop();
    throw error;
  }
  return { createBucket, stop };
}
