import type { ReactElement } from 'react';

import { candidates as candidatesJa } from 'app/locales/ja/candidates';
import { common as commonJa } from 'app/locales/ja/common';
import { candidates as candidatesZh } from 'app/locales/zh/candidates';
import { common as commonZh } from 'app/locales/zh/common';

const TERMS = [
  [commonZh.tabs.listen, commonJa.tabs.listen, 'Listen', 'records for 12 s; press again after 3 s to stop'],
  [candidatesZh.title, candidatesJa.title, 'Candidates', 'the likely birds, each with its score'],
  [candidatesZh.confirm, candidatesJa.confirm, 'Confirm', 'unlocks that bird’s card'],
  [commonZh.tabs.garden, commonJa.tabs.garden, 'Garden', 'your birds on their branches'],
  [commonZh.tabs.plaza, commonJa.tabs.plaza, 'Plaza', 'what other members have shared'],
  [commonZh.tabs.settings, commonJa.tabs.settings, 'Settings', 'language, backup and licences'],
];

/** The few words that a reader of English needs to find their way through the app. */
export function Glossary(): ReactElement {
  return (
    <section>
      <h2>The app speaks Chinese and Japanese</h2>
      <table className="preview-glossary">
        <tbody>
          {TERMS.map(([chinese, japanese, english, meaning]) => (
            <tr key={english}>
              <td lang="zh-CN">{chinese}</td>
              <td lang="ja">{japanese}</td>
              <th scope="row">{english}</th>
              <td>{meaning}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}
