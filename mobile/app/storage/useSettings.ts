import { useStore } from 'zustand';
import type { Settings } from 'app/domain/settings';
import type { SettingsStore } from 'app/storage/settingsStore';
import { useStorage } from 'app/storage/StorageProvider';

export function useSettings(): Settings {
  return useStore(useStorage().settings);
}

export function useUpdateSettings(): SettingsStore['updateSettings'] {
  return useStorage().settings.updateSettings;
}
