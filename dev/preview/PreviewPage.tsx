import { useRef, type ReactElement } from 'react';
import { Glossary } from './Glossary';
import { InputPicker } from './InputPicker';
import { startListening } from './startListening';

export function PreviewPage(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  function handleSampleSelect(): void {
    if (frame.current) void startListening(frame.current);
  }

  return (
    <main className="preview">
      <iframe
        ref={frame}
        className="preview-phone"
        title="Songbough"
        src="/?view=phone"
        allow="microphone; screen-wake-lock"
      />
      <div className="preview-panel">
        <header>
          <h1>
            Songbough <span lang="zh-CN">鸣枝</span> <span lang="ja">さえずりの枝</span>
          </h1>
          <p>
            The phone app in a browser, with the real model running on this computer. Choose a recording: it
            is fed to the app as microphone input, without being played.
          </p>
        </header>
        <InputPicker onSampleSelect={handleSampleSelect} />
        <Glossary />
      </div>
    </main>
  );
}
