import { calendarArea } from './calendar';
import { chatArea } from './chat';
import { composeArea } from './compose';
import { contactsArea } from './contacts';
import { mailArea } from './mail';
import { settingsArea } from './settings';
import { todayArea } from './today';

/**
 * The signed-in app, area by area, in the order of the tabs. An area has any of:
 *
 *   tab      { name, path, title, icon, component, useBadge?, emptyDetail? }
 *   screens  [{ name, path, title, component, emptyDetail? }]
 *   targets  which screen a notification's target type opens
 *
 * With `emptyDetail`, a screen is a list: on a wide screen it stays at the left,
 * and that text stands at its right until something is opened.
 */
const areas = [
  todayArea,
  mailArea,
  composeArea,
  chatArea,
  calendarArea,
  contactsArea,
  settingsArea,
];

export const tabs = areas.flatMap((area) => area.tab ?? []);

/** Every tab's stack has them all, so that "back" always leads to where the user came from. */
export const innerScreens = areas.flatMap((area) => area.screens ?? []);

export const screenOfTarget = Object.assign({}, ...areas.map((area) => area.targets));

/** The name of the stack that a tab's first screen stands in. */
export const stackNameOf = (tab) => `${tab.name}Tab`;
