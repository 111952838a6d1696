import type { DatabaseName } from "./control";

function getMachinePhotoUri(machineId: string): string {
  return `photos/${machineId}`;
}

export function createPhotoUri(machineId: string, photoId: string): string {
  return `${getMachinePhotoUri(machineId)}/${photoId}.jpg`;
}

/** The path of a stored `photoUri`, relative to the document directory. */
export function getPhotoPath(databaseName: DatabaseName, photoUri: string): string {
  return `${databaseName}/${photoUri}`;
}

export function getMachinePhotoDirectory(databaseName: DatabaseName, machineId: string): string {
  return getPhotoPath(databaseName, getMachinePhotoUri(machineId));
}
