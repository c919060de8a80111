import type { InstitutionFileInput } from '@foyer/server/institutions/institution-file';

interface DevInstitution {
  settings: Omit<InstitutionFileInput, 'id' | 'identityProvider' | 'housing'>;
  adapter: 'rest' | 'starrez';
  brandColor: string;
  /** The offset of the identity provider's port from the backend's. */
  portOffset: number;
  campusOptions: { seed: number; residentCount: number };
}

/** The machine's own zone, so that the backend and the app agree on today's date. */
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

export const DEV_INSTITUTIONS = {
  alder: {
    settings: { name: 'Alder University', timeZone },
    adapter: 'rest',
    brandColor: '#7a1f35',
    portOffset: 1,
    campusOptions: { seed: 1, residentCount: 5000 },
  },
  lakemont: {
    settings: { name: 'Lakemont College', timeZone },
    adapter: 'starrez',
    brandColor: '#174a84',
    portOffset: 2,
    campusOptions: { seed: 2, residentCount: 1200 },
  },
  northgate: {
    settings: {
      name: 'Northgate Institute',
      timeZone,
      nicknameSetEnabled: false,
      barcodeFormats: ['codabar'],
      studentNumberPattern: '\\d{14}',
    },
    adapter: 'rest',
    brandColor: '#0d5c5a',
    portOffset: 3,
    campusOptions: { seed: 3, residentCount: 400 },
  },
} satisfies Record<string, DevInstitution>;

export type InstitutionId = keyof typeof DEV_INSTITUTIONS;
