import { object } from 'yup';

import { createTextRule } from './rules';

export const apiKeySchema = object({ name: createTextRule().required('required') });
