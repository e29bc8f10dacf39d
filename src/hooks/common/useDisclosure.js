import { useState } from 'react';

/** The open state of a sheet, picker or dialog. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
