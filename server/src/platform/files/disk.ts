import { statfs } from 'node:fs/promises';

import { Refusal } from '@safety/domain/common/refusal';

import { MEGABYTE, type Settings } from '../settings';

/** A report needs its photo, so photos may use the reserved space, except for this share of it. */
const SHARE_FOR_DATABASE = 0.25;

/** `large` is whatever can wait for space: videos, their watermarked copies and exports. */
type FileSize = 'large' | 'photo';

/** Each is worse than the one before. `floor` refuses large files, and `full` photos too. */
export type DiskLevel = 'ample' | 'low' | 'floor' | 'full';

export interface Disk {
  measure(): Promise<{ freeBytes: number; level: DiskLevel }>;
  hasRoom(size: FileSize): Promise<boolean>;
  requireRoom(size: FileSize): Promise<void>;
  /** Runs `write` if there is room for `bytes` more, and keeps that room for it meanwhile. */
  withRoom<T>(size: FileSize, bytes: number, write: () => Promise<T>): Promise<T>;
}

const NO_ROOM = {
  large: {
    zh: '服务器磁盘将满，暂不接收视频，也不能导出；照片仍可上传。请联系系统运维人。',
    en: "The server's disk is nearly full, so videos and exports must wait. Photos still go. Tell the operator.",
  },
  photo: {
    zh: '服务器磁盘已满，暂不接收文件。情况紧急请直接打电话报告，并联系系统运维人。',
    en: "The server's disk is full, so it takes no files for now. If this is urgent, phone someone. Tell the operator.",
  },
};

export async function freeBytesIn(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Keeps the last of the disk for the database. Of folders on several disks, the fullest counts. */
export function watchDisk(settings: Settings, folders: string[]): Disk {
  const floor = settings.DISK_FLOOR_MB * MEGABYTE;
  const leastFree = { large: floor, photo: floor * SHARE_FOR_DATABASE };
  const free = async (): Promise<number> =>
    Math.min(...(await Promise.all(folders.map(freeBytesIn))));
  let promised = 0;

  function levelAt(freeBytes: number): DiskLevel {
    if (freeBytes <= leastFree.photo) return 'full';
    if (freeBytes <= leastFree.large) return 'floor';
    return freeBytes <= settings.DISK_WARNING_MB * MEGABYTE ? 'low' : 'ample';
  }

  const withRoom: Disk['withRoom'] = async (size, bytes, write) => {
    const left = (await free()) - promised - bytes;
    if (left <= leastFree[size]) {
      throw new Refusal(507, 'storage_full', NO_ROOM[left <= leastFree.photo ? 'photo' : size]);
    }
    promised += bytes;
    return write().finally(() => (promised -= bytes));
  };

  return {
    withRoom,
    requireRoom: (size) => withRoom(size, 0, () => Promise.resolve()),
    hasRoom: async (size) => (await free()) > leastFree[size],
    async measure() {
      const freeBytes = await free();
      return { freeBytes, level: levelAt(freeBytes) };
    },
  };
}
