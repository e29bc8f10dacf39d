import { useState } from 'react';

import { getPresetPeriod } from '../../utils/reportPeriods';

/** The `period` of a report: a `preset` moved by `offset` periods, or a custom one without both. */
export function useReportPeriod(initialPreset) {
  const [{ preset, offset, customPeriod }, setState] = useState({
    preset: initialPreset,
    offset: 0,
  });
  return {
    preset,
    offset,
    period: customPeriod ?? getPresetPeriod({ preset, offset }),
    selectPreset: (newPreset) => setState({ preset: newPreset, offset: 0 }),
    selectOffset: (newOffset) => setState({ preset, offset: newOffset }),
    selectCustomPeriod: (period) => setState({ customPeriod: period }),
  };
}
