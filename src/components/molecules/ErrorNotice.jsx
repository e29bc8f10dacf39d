import { getErrorMessage } from '../../utils/errorMessages';
import Notice from './Notice';

/** Explains a refusal or a failed request. Renders nothing without an `error`. */
export default function ErrorNotice({ error, ...noticeProps }) {
  if (!error) return null;
  return (
    <Notice tone="red" icon="alert-circle-outline" text={getErrorMessage(error)} {...noticeProps} />
  );
}
