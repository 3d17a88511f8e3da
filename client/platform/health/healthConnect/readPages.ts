import {
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

/** Calls `consumePage` with each page of records as it arrives. */
export async function readPages<Type extends RecordType>(
  recordType: Type,
  options: ReadRecordsOptions,
  consumePage: (records: RecordResult<Type>[]) => void,
): Promise<void> {
  let page = await readRecords(recordType, options);
  consumePage(page.records);
  // The last page's token is null or an empty string, depending on the Android version.
  while (page.pageToken) {
    page = await readRecords(recordType, { ...options, pageToken: page.pageToken });
    consumePage(page.records);
  }
}

export async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  options: ReadRecordsOptions,
): Promise<RecordResult<Type>[]> {
  const records: RecordResult<Type>[] = [];
  await readPages(recordType, options, (page) => records.push(...page));
  return records;
}
