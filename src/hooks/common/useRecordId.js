import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the record that a form creates, so a repeated submit cannot make two. */
export function useRecordId() {
  const [recordId] = useState(() => randomUUID());
  return recordId;
}
