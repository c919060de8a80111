import type { HousingResident, NameCandidate } from '../housing-adapter';
import { hasUpstreamStatus } from '../housing-error';
import type { EntrySettings } from './entry-settings';
import type { Criteria } from './select-body';
import type { StarRezClient } from './starrez-client';
import { entryNameTable, entryTable, type TableRow } from './starrez-tables';

type EntryNameRow = TableRow<typeof entryNameTable>;
type EntryRow = TableRow<typeof entryTable>;

type ResidentRow<Row extends EntryNameRow> = Row & {
  EntryStatusEnum: NameCandidate['status'];
};

export function isResidentRow<Row extends EntryNameRow>(
  row: Row,
): row is ResidentRow<Row> {
  return row.EntryID !== 0 && row.EntryStatusEnum !== 'Erased' && !row.Testing;
}

export async function selectEntries(
  client: StarRezClient,
  criteria: Criteria,
  settings: EntrySettings,
): Promise<EntryRow[]> {
  const selectFields = (fields: string[]) =>
    client.selectAll({ ...entryTable, fields }, [criteria]);
  const baseFields = [
    ...entryNameTable.fields,
    settings.studentNumberField,
    'DirectoryFlagPrivacy',
  ];
  if (!settings.canReadDateOfBirth) {
    return selectFields(baseFields);
  }
  try {
    return await selectFields([...baseFields, 'DOB']);
  } catch (error) {
    // A tenant may reject the whole select because of one unreadable field.
    if (hasUpstreamStatus(error, 400, 403)) {
      return selectFields(baseFields);
    }
    throw error;
  }
}

export function mapNameCandidate(
  row: ResidentRow<EntryNameRow>,
): NameCandidate {
  return {
    entryId: String(row.EntryID),
    firstName: row.NameFirst,
    preferredName: row.NamePreferred,
    lastName: row.NameLast,
    status: row.EntryStatusEnum,
  };
}

function removePrefix(text: string | undefined, prefix: string) {
  return text?.toUpperCase().startsWith(prefix.toUpperCase())
    ? text.slice(prefix.length)
    : text;
}

export function mapResident(
  row: ResidentRow<EntryRow>,
  settings: EntrySettings,
): HousingResident {
  return {
    ...mapNameCandidate(row),
    studentNumber: removePrefix(
      row[settings.studentNumberField],
      settings.studentNumberPrefix,
    ),
    // A tenant that ignores `_fields` returns DOB although it was not requested.
    dateOfBirth: settings.canReadDateOfBirth ? row.DOB : undefined,
    // Only EntryDetail says whether a photo exists, and it holds medical data.
    hasPhoto: settings.canReadPhotos,
    isConfidential: row.DirectoryFlagPrivacy,
  };
}
