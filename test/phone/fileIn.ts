import { File } from 'expo-file-system';

export function fileIn(parent, path, content) {
  const file = new File(parent, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}
