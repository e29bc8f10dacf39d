/** The id of every sample record. */
export const SAMPLE_ID = '5a3b1e00-0000-4000-8000-000000000001';
