import { find } from 'linkifyjs';

const MEETING_PAGES =
  /^https:\/\/(([\w-]+\.)*(zoom\.us\/(j|my|w)|webex\.com|whereby\.com)|teams\.(microsoft|live)\.com\/(l\/meetup-join|meet)|meet\.[\w.-]+)\//;

const linksIn = (text) =>
  find(text ?? '', 'url')
    .map(({ value }) => value)
    .filter((link) => link.startsWith('https://'));

/** The link that joins an online meeting: the invitation's own, any in its place, or a known kind in its notes. */
export const meetingLinkOf = ({ conferenceUrl, location, notes }) =>
  conferenceUrl ?? linksIn(location)[0] ?? linksIn(notes).find((link) => MEETING_PAGES.test(link));
