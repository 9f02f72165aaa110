import { Input } from '@mantine/core';
import type { ReactNode } from 'react';
import { CopyButton } from './CopyButton';
import classes from './ui.module.css';

interface CodeBlockProps {
  label: string;
  text: string;
  hint?: string;
}

export function CodeBlock({ label, text, hint }: CodeBlockProps): ReactNode {
  return (
    <Input.Wrapper role="group" aria-label={label} label={label} labelElement="div" description={hint}>
      <div className={classes.codeBlock}>
        <pre translate="no">{text}</pre>
        <CopyButton label={label} text={text} />
      </div>
    </Input.Wrapper>
  );
}
