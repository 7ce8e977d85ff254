import { createInstance } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';
import { RESOURCES } from '../../apps/mobile/src/locales/resources';
import type { Device } from './devices';
import { buildLocalStorage, type LearnerState } from './learnerState';

const ACTION_TIMEOUT_MS = 30_000;
const PAGE_LOAD_TIMEOUT_MS = 180_000;

export interface StackUrls {
  previewUrl: string;
  apiUrl: string;
}

type Role = Parameters<Page['getByRole']>[0];

/** The app in one browser context, which stands for one phone. */
export interface AppSession extends StackUrls {
  page: Page;
  language: Device['language'];
  /** Translates an interface key into the device's language. */
  t(key: string, values?: Record<string, unknown>): string;
  /** Launches the app at a deep link's path. */
  openPath(path: string): Promise<void>;
  locateText(text: string | RegExp): Locator;
  pressControl(name: string | RegExp, role?: Role): Promise<void>;
  pressText(text: string | RegExp): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
}

/** A browser has no system text size, so this scales the sizes in the style rules as they are inserted. */
function createTextScaleScript(textScale: number): string {
  return `{
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaleSize = (_, property, size) => property + ':' + size * ${textScale} + 'px';
      return insertRule.call(this, rule.replace(/(font-size|line-height):([\\d.]+)px/g, scaleSize), index);
    };
  }`;
}

/**
 * A phone draws CJK fallback glyphs in the weight of the font file, and a browser in the CSS `font-weight`.
 * This copies the weight from each family name, such as `BeVietnamPro_700Bold`, into its style rule.
 * On Linux, Chromium selects a bold fallback face only from a family that the rule names.
 */
const FONT_WEIGHT_SCRIPT = `{
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const replacement = '$&,"Noto Sans CJK JP";font-weight:$1;font-synthesis:none';
    const weightedRule = rule.replace(/font-family:\\w+_(\\d00)\\w+/, replacement);
    return insertRule.call(this, weightedRule, index);
  };
}`;

export async function openApp(
  browser: Browser,
  urls: StackUrls,
  device: Device,
  state: LearnerState,
): Promise<AppSession> {
  const context = await browser.newContext({
    viewport: device.viewport,
    colorScheme: device.colorScheme,
    locale: device.language === 'en' ? 'en-GB' : device.language,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{ origin: urls.previewUrl, localStorage: buildLocalStorage(state, device, urls.apiUrl) }],
    },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(createTextScaleScript(device.textScale));
  await context.addInitScript(FONT_WEIGHT_SCRIPT);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  const translate = await createInstance().init({
    resources: RESOURCES,
    lng: device.language,
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });

  // Screens beneath the current one stay in the page, hidden from assistive technology.
  const locateText = (text: string | RegExp): Locator =>
    page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)')).first();

  return {
    ...urls,
    page,
    language: device.language,
    t: (key, values) => String(translate(key, values ?? {})),
    openPath: async (path) =>
      void (await page.goto(urls.previewUrl + path, { timeout: PAGE_LOAD_TIMEOUT_MS })),
    locateText,
    pressControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().click(),
    pressText: (text) => locateText(text).click(),
    waitForText: (text) => locateText(text).waitFor(),
  };
}
