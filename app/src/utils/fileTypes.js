export const PDF_MIME = 'application/pdf';

const IMAGE_MIMES = ['image/gif', 'image/heic', 'image/jpeg', 'image/png', 'image/webp'];

/** Whether React Native's Image can show a file of type `mime`. */
export const isImageMime = (mime) => IMAGE_MIMES.includes(mime);
