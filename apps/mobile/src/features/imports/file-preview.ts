import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { pickFile } from "../../device/files";
import type { PickedFile } from "../../device/files/types";

interface Request<Choices> {
  file: PickedFile;
  choices: Partial<Choices>;
}

export interface FilePreview<Choices, Preview> {
  shown: (Request<Choices> & { preview: Preview }) | null;
  error: Error | null;
  isReading: boolean;
  pick: () => void;
  open: (file: PickedFile) => void;
  /** Reads the same file again with a person's correction. */
  choose: (choices: Partial<Choices>) => void;
  close: () => void;
}

export function useFilePreview<Choices, Preview>(
  read: (bytes: Uint8Array, query: Partial<Choices> & { filename: string }) => Promise<Preview>,
): FilePreview<Choices, Preview> {
  const [shown, setShown] = useState<FilePreview<Choices, Preview>["shown"]>(null);
  const reading = useMutation({
    mutationFn: ({ file, choices }: Request<Choices>) =>
      read(file.bytes, { ...choices, filename: file.name }),
  });
  const picking = useMutation({ mutationFn: pickFile, onSuccess: (file) => file && open(file) });

  function request(asked: Request<Choices>): void {
    // A callback given here runs for the latest request alone, so a slow reply cannot win.
    reading.mutate(asked, { onSuccess: (preview) => setShown({ ...asked, preview }) });
  }

  function open(file: PickedFile): void {
    picking.reset();
    request({ file, choices: {} });
  }

  return {
    shown,
    error: picking.error ?? reading.error,
    isReading: reading.isPending,
    pick: () => picking.mutate(),
    open,
    choose(choices) {
      const latest = reading.isPending ? reading.variables : shown;
      if (latest) request({ file: latest.file, choices: { ...latest.choices, ...choices } });
    },
    close() {
      reading.reset();
      setShown(null);
    },
  };
}
