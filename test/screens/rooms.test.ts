import { screen } from '@testing-library/react-native';
import { ResidentApiError } from '../../src/services/api/resident-api';
import {
  advanceTime,
  changeAppState,
  disconnectNetwork,
  scanCard,
} from '../support/device-events';
import {
  andreWallace,
  createAssignment,
  createBuildingSettings,
  oakHall,
  williamOrtiz,
} from '../support/fixtures';
import { renderSignedInApp } from '../support/render-app';
import {
  getButton,
  getHeading,
  getTexts,
  queryButton,
  queryHeading,
  queryPhoto,
} from '../support/screen-queries';
import {
  enterText,
  openBuilding,
  openRoom,
  openTab,
  pressButton,
} from '../support/user-actions';

describe('pickers', () => {
  test('lists My building first', async () => {
    await renderSignedInApp({ settings: createBuildingSettings(oakHall) });

    await openTab('Rooms');

    expect(getTexts(/Hall|House/)).toEqual(['Oak Hall', 'Birch House']);
  });

  test.each([
    [' OAK ', 'Oak Hall'],
    ['Maple', 'No buildings match.'],
  ])(
    'answers the building search "%s" with "%s"',
    async (filterText, expectedText) => {
      await renderSignedInApp();
      await openTab('Rooms');

      await enterText('Search buildings', filterText);

      expect(getTexts(/Hall|House|No buildings/)).toEqual([expectedText]);
    },
  );

  test.each([
    ['214', 'Room 214'],
    ['room 214', 'Room 214'],
    ['999', 'No rooms match.'],
  ])(
    'answers the room filter "%s" with "%s"',
    async (filterText, expectedText) => {
      await renderSignedInApp();
      await openBuilding('Oak Hall');

      await enterText('Filter rooms', filterText);

      expect(getTexts(/Room \d|No rooms/)).toEqual([expectedText]);
    },
  );
});

describe('occupants', () => {
  test("shows each occupant's bed and photo", async () => {
    await renderSignedInApp();

    await openRoom('Oak Hall', 'Room 214');

    expect(getTexts(/Ortiz|Wallace|Bed/)).toEqual([
      'Bill Ortiz',
      'Bed A',
      'Andre Wallace',
      'Bed B',
    ]);
    expect(queryPhoto(getButton('Bill Ortiz'))).toBeOnTheScreen();
  });

  test('shows age and confidential badges on the occupants they apply to', async () => {
    await renderSignedInApp({
      residents: [williamOrtiz, { ...andreWallace, isConfidential: true }],
    });

    await openRoom('Oak Hall', 'Room 214');

    expect(getTexts(/Ortiz|Wallace|Under|Confidential/)).toEqual([
      'Bill Ortiz',
      'Under 21',
      'Andre Wallace',
      'Confidential',
    ]);
  });

  test('shows the empty state for a room without occupants', async () => {
    await renderSignedInApp();

    await openRoom('Oak Hall', 'Room 215');

    expect(getHeading('No one is assigned to this room.')).toBeVisible();
  });

  test('opens Resident detail from an occupant', async () => {
    await renderSignedInApp();
    await openRoom('Oak Hall', 'Room 214');

    await pressButton('Andre Wallace');

    expect(getHeading('Andre Wallace')).toBeVisible();
  });

  test('opens from the room on Resident detail', async () => {
    await renderSignedInApp();
    await scanCard('A0012345');

    await pressButton('Current room');

    expect(getHeading('Room 214')).toBeVisible();
    expect(getButton('Andre Wallace')).toBeVisible();
  });

  test('loads a resident again when the tapped row is minutes old', async () => {
    const { residentApi } = await renderSignedInApp();
    await openRoom('Oak Hall', 'Room 214');
    residentApi.residents = [{ ...williamOrtiz, status: 'Cancelled' }];
    await advanceTime(120_000);

    await pressButton('Bill Ortiz');

    expect(screen.getByText('Housing cancelled')).toBeVisible();
  });

  test('marks an occupant who has not checked in to the room', async () => {
    const assignments = [createAssignment({ isTentative: true })];
    await renderSignedInApp({ residents: [{ ...williamOrtiz, assignments }] });

    await openRoom('Oak Hall', 'Room 214');

    expect(getButton('Bill Ortiz')).toHaveTextContent(/Not checked in yet/);
  });

  test('loads the occupants again when the user returns minutes later', async () => {
    const { residentApi } = await renderSignedInApp();
    await openRoom('Oak Hall', 'Room 214');
    await openTab('Scan');
    residentApi.residents = [andreWallace];
    await advanceTime(120_000);

    await openTab('Rooms');

    expect(getTexts(/Ortiz|Wallace/)).toEqual(['Andre Wallace']);
  });
});

describe('previous and next room', () => {
  test.each([
    ['Previous: Room 213', 'Kathryn Abara'],
    ['Next: Room 215', 'No one is assigned to this room.'],
  ])('replaces the occupants on "%s"', async (buttonName, expectedText) => {
    await renderSignedInApp();
    await openRoom('Oak Hall', 'Room 214');

    await pressButton(buttonName);

    expect(getTexts(/Ortiz|Abara|No one/)).toEqual([expectedText]);
  });

  test.each([
    ['Previous', 'Room 213'],
    ['Next', 'Room 215'],
  ])(
    'has no %s button in %s, at the end of the list',
    async (direction, roomName) => {
      await renderSignedInApp();

      await openRoom('Oak Hall', roomName);

      expect(queryButton(new RegExp(direction))).not.toBeOnTheScreen();
    },
  );

  test("hides the last room's occupants while the next room loads", async () => {
    const { residentApi } = await renderSignedInApp();
    await openRoom('Oak Hall', 'Room 214');
    residentApi.latencyMs = 2_000;

    await pressButton('Next: Room 215');

    expect(screen.getByRole('progressbar')).toBeVisible();
    expect(queryButton('Bill Ortiz')).not.toBeOnTheScreen();
  });
});

describe('failures', () => {
  test.each([
    ['listBuildings', () => openTab('Rooms'), 'Oak Hall'],
    ['listRooms', () => openBuilding('Oak Hall'), 'Room 214'],
    ['listOccupants', () => openRoom('Oak Hall', 'Room 214'), 'Bill Ortiz'],
  ])(
    'recovers from a failure of %s on Retry',
    async (methodName, openList, rowName) => {
      const { residentApi } = await renderSignedInApp();
      residentApi[methodName].mockRejectedValueOnce(
        new ResidentApiError('network'),
      );
      await openList();

      await pressButton('Retry');

      expect(getButton(rowName)).toBeVisible();
    },
  );

  test.each([
    ['server', "The service isn't responding"],
    ['forbidden', "You don't have access to this"],
  ])(
    'explains a %s failure instead of showing an empty room',
    async (failure, title) => {
      const { residentApi } = await renderSignedInApp();
      await openBuilding('Oak Hall');
      residentApi.failure = failure;

      await pressButton('Room 214');

      expect(getHeading(title)).toBeVisible();
      expect(queryHeading(/No one is assigned/)).not.toBeOnTheScreen();
    },
  );

  test('keeps the occupants with a warning when a refresh fails', async () => {
    const dependencies = await renderSignedInApp();
    await openRoom('Oak Hall', 'Room 214');

    await changeAppState('background');
    await disconnectNetwork(dependencies);
    await changeAppState('active');

    expect(getButton('This may be out of date')).toBeVisible();
    expect(getButton('Bill Ortiz')).toBeVisible();
  });
});
