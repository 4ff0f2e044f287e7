import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FilesDevice } from '../types/devices';

export const files: FilesDevice = {
  readBundled: name =>
    Platform.OS === 'android'
      ? readFileAssets(name, 'utf8')
      : readFile(`${MainBundlePath}/${name}`, 'utf8'),
};
