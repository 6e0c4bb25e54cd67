import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/web/public');
export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/web/dist');
