const ARTICLE_ROWS = {
  'how-it-works': /^How the forecast/,
  privacy: /^Privacy/,
  credits: /^Credits/,
};

export async function visitSettings(app, inspectState) {
  await app.openApp();
  await app.openTab('Settings');
  await inspectState('settings');
  for (const [name, row] of Object.entries(ARTICLE_ROWS)) {
    await app.pressButton(row);
    await inspectState(`settings-${name}`);
    await app.pressButton('Back');
  }
  const backup = await app.exportFile();
  await inspectState('backup-ready');
  await app.pressButton('Done');
  await app.importFile(/^Import backup/, backup.subarray(0, 5000));
  await inspectState('backup-invalid');
  await app.pressButton('Done');
  await app.importFile(/^Import backup/, backup);
  await inspectState('backup-confirmation');
  await app.pressButton('Replace everything');
  await inspectState('backup-imported');
}
