import type { MediaKind } from '@safety/domain/evidence/api';

declare module '../platform/db/tables' {
  interface Tables {
    evidence: {
      id: string;
      orgId: string;
      /** The hazard or alarm that decides who may see it. */
      ownerId: string;
      /** Set on a watermarked copy: the video that it was made from. */
      originalId: string | null;
      /** The rectification that it shows or, for a signature, accepts. */
      attemptId: string | null;
      position: number;
      kind: MediaKind;
      mediaType: string;
      sha256: string;
      bytes: number;
      authorId: string | null;
      takenAt: number;
      deviceTime: number | null;
      receivedAt: number;
      watermarkText: string | null;
    };
    /** Files that a report named ahead of their upload. One that arrives keeps its id in `evidence`. */
    promisedFiles: Omit<Tables['evidence'], 'originalId' | 'mediaType' | 'bytes' | 'receivedAt'> & {
      promisedAt: number;
    };
    /** The queue of watermarked copies to make. */
    videoBurns: {
      /** The video's row in `evidence`. */
      id: string;
      runAt: number | null;
      failures: number;
    };
  }
}
