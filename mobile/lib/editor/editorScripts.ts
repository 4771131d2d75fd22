import {
  findOpenEntry,
  getWorkspace,
  importScript,
  replaceScript,
  type ImportedScript,
} from '@tinwire/editor';
import type { Device } from '@tinwire/protocol';
import { router } from 'expo-router';
import { t } from 'i18next';
import { showToast } from '../stores/toast';

function showEditor(deviceId: string): void {
  router.navigate(`/devices/${deviceId}/editor`);
}

/** The script that the board's Editor shows, with its unsaved edits. */
export async function readOpenScript(
  device: Pick<Device, 'id' | 'scriptName'>,
): Promise<ImportedScript | undefined> {
  const workspace = getWorkspace();
  const entries = await workspace.fetchEntries(device.id);
  return findOpenEntry(entries, workspace.openFilenames.get(device.id), device.scriptName);
}

/** Shows `script` in the Editor without changing any other. Returns the name that it got. */
export async function openInEditor(script: ImportedScript): Promise<string> {
  const filename = await importScript(getWorkspace(), script);
  showEditor(script.deviceId);
  return filename;
}

/**
 * Shows `script` in the Editor as the draft of the script with its name. The saved version is
 * untouched, and an earlier draft moves to a script of its own.
 */
export async function replaceInEditor(script: ImportedScript): Promise<void> {
  const backupFilename = await replaceScript(getWorkspace(), script);
  if (backupFilename) showToast(t('editor:scripts.draftKept', { filename: backupFilename }));
  showEditor(script.deviceId);
}
