import '@/store/restore-at-launch';
import 'expo-router/entry';
