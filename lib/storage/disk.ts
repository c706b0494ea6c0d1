import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Disk } from './device-store';

export const disk: Disk = AsyncStorage;
