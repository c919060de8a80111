import { screen } from '@testing-library/react-native';
import { palettes } from '../../src/themes/palettes';
import { emitEvent, scanCard } from '../support/device-events';
import {
  alder,
  birchHouse,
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
  queryPhoto,
} from '../support/screen-queries';
import { pressButton, searchByNumber } from '../support/user-actions';

const upcomingAssignment = createAssignment({
  roomId: 'r215',
  roomName: '215',
  startDate: '2027-01-15',
  endDate: null,
});

/** Scans William Ortiz with `residentFields` replaced. */
async function renderResidentDetail(residentFields = {}, options = {}) {
  const dependencies = await renderSignedInApp({
    residents: [{ ...williamOrtiz, ...residentFields }],
    ...options,
  });
  await scanCard('A0012345');
  return dependencies;
}

function getInitials() {
  return screen.getByText('BO', { includeHiddenElements: true });
}

describe('fields', () => {
  test('shows the legal name, number, date of birth and age', async () => {
    await renderResidentDetail({ dateOfBirth: '2004-03-09' });

    expect(getTexts(/^(William Ortiz|0012345|Mar \d+, 2004|\d\d)$/)).toEqual([
      'William Ortiz',
      '0012345',
      'Mar 9, 2004',
      '22',
    ]);
  });

  test('shows the status badge', async () => {
    await renderResidentDetail();

    expect(screen.getByText('Current')).toBeVisible();
  });

  test('shows the building, room, bed and dates of an assignment', async () => {
    await renderResidentDetail();

    expect(getButton('Current room')).toHaveTextContent(
      /Oak Hall 214.*Bed A.*Aug 20, 2026.*May 15, 2027/,
    );
  });

  test('lists the current assignment before an upcoming one', async () => {
    await renderResidentDetail({
      assignments: [upcomingAssignment, createAssignment()],
    });

    expect(getTexts(/^(Current|Upcoming) room$/)).toEqual([
      'Current room',
      'Upcoming room',
    ]);
  });

  test.each([
    ['firstName', /Legal name/],
    ['status', /^(Current|Status unknown)$/],
    ['assignments', /room|Oak Hall/i],
  ])('shows no label for a withheld %s', async (fieldName, labelPattern) => {
    await renderResidentDetail({ [fieldName]: undefined });

    expect(getHeading('Bill Ortiz')).toBeVisible();
    expect(getTexts(labelPattern)).toEqual([]);
  });

  test('opens a resident whose every field but entryId is withheld', async () => {
    const { residentApi } = await renderSignedInApp();
    residentApi.findResidentsByNumber.mockResolvedValue([{ entryId: 'e81' }]);

    await scanCard('A0012345');

    expect(getHeading('Name not shared')).toBeVisible();
    expect(getTexts(/Legal name|Student number|undefined/)).toEqual([]);
  });

  test('does not link the room for an account without room rights', async () => {
    await renderResidentDetail(
      {},
      { session: { permissions: ['residents:read'] } },
    );

    expect(screen.getByText('Current room')).toBeVisible();
    expect(queryButton('Current room')).not.toBeOnTheScreen();
  });

  test('has no flag toggle when opened from a search', async () => {
    await renderSignedInApp();

    await searchByNumber('0012345');

    expect(getHeading('Bill Ortiz')).toBeVisible();
    expect(queryButton('Flag')).not.toBeOnTheScreen();
  });
});

describe('residency banner', () => {
  const settings = createBuildingSettings(oakHall);
  const birchAssignment = createAssignment({
    buildingId: birchHouse.id,
    buildingName: birchHouse.name,
  });

  test.each([
    ['Lives in Oak Hall', 'success', {}],
    [
      'Lives in another building',
      'warning',
      { assignments: [birchAssignment] },
    ],
    [
      'Moves in on Jan 15, 2027',
      'warning',
      { assignments: [upcomingAssignment] },
    ],
    ['Not checked in yet', 'warning', { status: 'Tentative' }],
    ['No current room', 'warning', { assignments: [] }],
    ['Checked out', 'danger', { status: 'CheckedOut' }],
    ['Housing cancelled', 'danger', { status: 'Cancelled' }],
  ])('shows "%s" in the %s color', async (title, colorName, residentFields) => {
    await renderResidentDetail(residentFields, { settings });

    const [bannerTitle] = screen.getAllByText(title);
    expect(bannerTitle).toHaveStyle({ color: palettes.light[colorName] });
  });

  test('is neutral for a current resident without My building', async () => {
    await renderResidentDetail();

    expect(screen.getByText('Lives in Oak Hall')).toHaveStyle({
      color: palettes.light.text,
    });
  });

  test.each([
    ['the status is withheld', { status: undefined }],
    ['the status is Unknown', { status: 'Unknown' }],
    ['the assignments are withheld', { assignments: undefined }],
  ])('claims nothing when %s', async (_condition, residentFields) => {
    await renderResidentDetail(residentFields, { settings });

    expect(getTexts(/Residency|Lives in|No current room/)).toEqual([
      'Residency not available',
    ]);
  });
});

describe('warnings', () => {
  test.each([
    ['the day before turning 18', '2009-01-09', ['Under 18']],
    ['on the 18th birthday', '2009-01-08', ['Under 21']],
    ['on the 21st birthday', '2006-01-08', []],
  ])(
    'shows the age badge that applies %s',
    async (_day, dateOfBirth, expectedBadges) => {
      await renderResidentDetail({ dateOfBirth });

      expect(getTexts(/^Under/)).toEqual(expectedBadges);
    },
  );

  test("takes the age badge from the institution's thresholds", async () => {
    await renderResidentDetail(
      { dateOfBirth: '2008-06-01' },
      { session: { institution: { ...alder, ageThresholds: [19] } } },
    );

    expect(getTexts(/^Under/)).toEqual(['Under 19']);
  });

  test('tells staff not to confirm that a confidential resident lives here', async () => {
    await renderResidentDetail({ isConfidential: true });

    expect(
      screen.getByText("Don't confirm to anyone that this person lives here."),
    ).toBeVisible();
  });

  test('shows no confidential notice for other residents', async () => {
    await renderResidentDetail();

    expect(getTexts(/Confidential/)).toEqual([]);
  });

  test("does not announce a confidential resident's name or hall", async () => {
    const { announceMessage } = await renderResidentDetail({
      isConfidential: true,
    });

    expect(announceMessage).toHaveBeenLastCalledWith('Confidential resident');
  });

  test('announces the name and residency to a screen reader', async () => {
    const { announceMessage } = await renderResidentDetail({
      status: 'CheckedOut',
    });

    expect(announceMessage).toHaveBeenLastCalledWith('Bill Ortiz. Checked out');
  });
});

describe('photo', () => {
  test("loads with the session's access token", async () => {
    await renderResidentDetail({}, { session: { accessToken: 'photo-token' } });

    expect(queryPhoto()).toHaveProp('accessToken', 'photo-token');
  });

  test('enlarges on a tap', async () => {
    await renderResidentDetail();

    await pressButton('Enlarge photo');

    const enlargedPhoto = screen.getByRole('img', {
      name: 'Photo of Bill Ortiz',
    });
    expect(queryPhoto(enlargedPhoto)).toHaveProp(
      'url',
      `${williamOrtiz.photoUrl}?size=full`,
    );
  });

  test.each([
    ['is withheld', undefined],
    ['is on another origin', 'https://photos.example.com/e81'],
  ])(
    'falls back to initials when photoUrl %s',
    async (_condition, photoUrl) => {
      await renderResidentDetail({ photoUrl });

      expect(queryPhoto()).not.toBeOnTheScreen();
      expect(getInitials()).toBeOnTheScreen();
    },
  );

  test('loads a failed photo again on request', async () => {
    await renderResidentDetail();
    await emitEvent(queryPhoto(), 'error');

    await pressButton('Reload photo');

    expect(queryPhoto()).toBeOnTheScreen();
  });

  test('falls back to initials when the image fails to load', async () => {
    await renderResidentDetail();

    await emitEvent(queryPhoto(), 'error');

    expect(queryPhoto()).not.toBeOnTheScreen();
    expect(getInitials()).toBeOnTheScreen();
  });
});
