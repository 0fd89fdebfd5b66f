const FORBIDDEN_SEGMENTS = ['', '.', '..'];

export const assertRelativePath = (path) => {
  if (path.split('/').some((segment) => FORBIDDEN_SEGMENTS.includes(segment))) {
    throw new Error(`path="${path}" must be relative, without an empty, "." or ".." segment`);
  }
};

export const encodePath = (path) => path.split('/').map(encodeURIComponent).join('/');
