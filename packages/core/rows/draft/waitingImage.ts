import { MEDIA_FOLDER } from "../../store/mediaHolds";

/**
 * Where a draft's image lies until it is stored as a photo. It still has its metadata, and without
 * an extension it gets into no backup.
 */
export const waitingImagePath = (pageId: string): string => `${MEDIA_FOLDER}/${pageId}`;

export const isWaitingImage = (path: string): boolean => !path.includes(".");
