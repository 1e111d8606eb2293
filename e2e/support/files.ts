import type { FileChooser, Locator } from '@playwright/test';

export async function chooseFile(control: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
    const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.tap()]);
    await chooser.setFiles(file);
}

/** Taps `control` and returns the path of the downloaded file. */
export async function downloadFile(control: Locator) {
    const [file] = await Promise.all([control.page().waitForEvent('download'), control.tap()]);
    return file.path();
}
