import type {Camera, Site, User} from '../../core/model';
import {fetchCameras, fetchPresets, fetchSites} from '../../vms/catalog';
import type {Context} from './context';
import {countWords} from './words';

/** This keeps the check from loading a large server with requests. */
const MOST_SITES = 20;

async function checkSites({session, report}: Context): Promise<Site[]> {
  const listing = await fetchSites(session);
  const {items, skipped} = listing;
  report.mismatches('sites', listing);
  if (items.length) {
    const zoneless = items.filter(({timeZone}) => !timeZone).length;
    const zones = zoneless
      ? ` Times are the phone’s in ${zoneless}, for want of a timeZone.`
      : '';
    report.works('sites', `${countWords(items.length, 'site')}.${zones}`);
  } else if (!skipped) {
    report.works('sites', 'The list is empty.');
    report.untried('cameras', 'Use an account that has a site.');
  }
  return items;
}

async function checkSite(
  {session, report}: Context,
  {id, name, cameraCount = 0}: Site,
): Promise<Camera[]> {
  const listing = await fetchCameras(session, id);
  const listed = listing.items.length + listing.skipped;
  report.mismatches('cameras', listing, name);
  if (listed < cameraCount) {
    report.wrong(
      'cameras',
      `${name}: cameraCount is ${cameraCount}, but the list holds ${listed}. It must hold them all, since the app asks for no further page.`,
    );
  }
  return listing.items;
}

/** Checks the sites and their lists, and gives the cameras that the app would show. */
export async function checkLists(context: Context): Promise<Camera[]> {
  const {report} = context;
  const sites =
    (await report.attempt('sites', () => checkSites(context))) ?? [];
  const lists = await report.attemptEach(
    'cameras',
    sites.slice(0, MOST_SITES),
    site => checkSite(context, site),
  );
  const cameras = lists.flat();
  if (lists.length) {
    const online = cameras.filter(camera => camera.online).length;
    report.works(
      'cameras',
      `${countWords(cameras.length, 'camera')} in ${countWords(lists.length, 'site')}, ${online} online.`,
    );
  }
  return cameras;
}

export async function checkPresets(
  {session, report}: Context,
  user: User,
  cameras: Camera[],
): Promise<void> {
  const camera = cameras.find(({ptz, online}) => ptz && online);
  if (!user.canPtz || !camera) {
    return report.untried(
      'presets',
      'It needs an account with canPtz, and a PTZ camera that is online.',
    );
  }
  await report.attemptEach('presets', [camera], async ({id, name}) => {
    const listing = await fetchPresets(session, id);
    report.mismatches('presets', listing, name);
    report.works(
      'presets',
      `${name}: ${countWords(listing.items.length, 'preset')}.`,
    );
  });
}
