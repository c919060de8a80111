import { scanCard } from './device-events';
import { SHARED_NUMBER, williamOrtiz } from './fixtures';
import {
  openBuilding,
  openRoom,
  openTab,
  pressButton,
  searchByNumber,
} from './user-actions';

/** Maps each screen to the steps that open it from any tab. The chooser requires `residentsWithSharedNumber`. */
export const SIGNED_IN_SCREENS = {
  Scan: () => openTab('Scan'),
  Search: () => openTab('Search'),
  Rooms: () => openTab('Rooms'),
  Recent: () => openTab('Recent'),
  Settings: () => openTab('Settings'),
  'the room picker': () => openBuilding('Oak Hall'),
  'the occupant list': () => openRoom('Oak Hall', 'Room 214'),
  'Resident detail': () => searchByNumber(williamOrtiz.studentNumber),
  'the enlarged photo': async () => {
    await searchByNumber(williamOrtiz.studentNumber);
    await pressButton('Enlarge photo');
  },
  'the chooser': async () => {
    await openTab('Scan');
    await scanCard(SHARED_NUMBER);
  },
  'My building': async () => {
    await openTab('Settings');
    await pressButton('My building');
  },
};
