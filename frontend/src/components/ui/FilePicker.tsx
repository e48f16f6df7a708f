import { Upload } from 'lucide-react';
import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from './Button';

interface Props extends ComponentProps<typeof Button> {
  accept?: string;
  onFile: (file: File) => void;
}

export function FileButton({ accept, onFile, ...button }: Props): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button icon={Upload} {...button} onClick={() => input.current?.click()} />
      <input
        ref={input}
        type="file"
        accept={accept}
        hidden
        onChange={({ target }) => {
          if (target.files?.[0]) onFile(target.files[0]);
          // Otherwise the same file could not be chosen twice.
          target.value = '';
        }}
      />
    </>
  );
}

/** Takes one file, dropped or chosen. */
export function FileDrop({ hint, ...picker }: Props & { hint: string }): ReactElement {
  const [isOver, setOver] = useState(false);
  return (
    <div
      onDragOver={(event) => {
        event.preventDefault();
        setOver(true);
      }}
      onDragLeave={() => setOver(false)}
      onDrop={(event) => {
        event.preventDefault();
        setOver(false);
        const [file] = event.dataTransfer.files;
        if (file && !picker.disabled) picker.onFile(file);
      }}
      className={`flex grow flex-col items-center justify-center gap-3 rounded-row border-2 border-dashed px-4 py-10 text-center ${isOver ? 'border-primary bg-tint' : 'border-input-border/60 bg-input'}`}
    >
      <FileButton {...picker} />
      <p className="text-muted">{hint}</p>
    </div>
  );
}
