import { getAdapters } from '../services/adapters';

function getFileName(photoId) {
  return `${photoId}.jpg`;
}

/** Copies the photo out of the cache directory, which the system may clear before the upload. */
export function persistPhotoFile(photoId, sourceUri) {
  return getAdapters().files.persistFile(sourceUri, getFileName(photoId));
}

export function getPhotoFileUri(photoId) {
  return getAdapters().files.getPersistedFileUri(getFileName(photoId));
}

export function getPhotoFilePart(photoId) {
  return getAdapters().files.getPersistedFilePart(getFileName(photoId));
}

export function deletePhotoFile(photoId) {
  return getAdapters().files.deletePersistedFile(getFileName(photoId));
}
