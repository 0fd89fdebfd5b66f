/** The user has not granted `permission`, such as "camera" or "calendar". */
export class PermissionDeniedError extends Error {
  constructor(permission) {
    super(`permission=${permission} is not granted`);
    this.name = 'PermissionDeniedError';
    this.permission = permission;
  }
}
