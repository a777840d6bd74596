// Each function returns a step: an async function of a `HostPage`.

const MAX_SCROLL_COUNT = 50;

export const pressControl = (key, role) => app =>
  app.getControl(key, role).click();

export const fillField =
  (key, text, role = 'textbox') =>
  app =>
    app.getControl(key, role).fill(text);

export const waitForMessage = key => app => app.getMessage(key).waitFor();

export const emitShare = share => app =>
  app.evaluateOnPhone(
    (phone, event) => phone.shareReceiver.emitShare(event),
    share,
  );

export const controlPhone = callback => app => app.evaluateOnPhone(callback);

export const injectFault = fault => app =>
  app.evaluateOnPhone((phone, newFault) => phone.injectFault(newFault), fault);

/** Opens the newest read of `kind` in Past reads. */
export const pressRead = kind => app => app.getReadCard(kind).click();

export const longPressRead = kind => async app => {
  await app.getReadCard(kind).hover();
  await app.page.mouse.down();
  await app.page.getByRole('dialog').waitFor();
  await app.page.mouse.up();
};

export const speakWords = wordCount => async app => {
  await app.page.getByTestId('spoken-word').waitFor();
  await app.waitUntilIdle();
  for (let index = 0; index < wordCount; index += 1) {
    await app.speakNextWord();
  }
};

/** A virtualised list grows as it scrolls, so this repeats until the message is mounted. */
export const scrollToMessage = key => async app => {
  await app.waitUntilIdle();
  for (let index = 0; index < MAX_SCROLL_COUNT; index += 1) {
    if (await app.getMessage(key).isVisible()) {
      break;
    }
    await app.callHost('scrollToEnd');
    await app.waitUntilIdle();
  }
  await app
    .getMessage(key)
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
};
