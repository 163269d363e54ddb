import type { ReactElement } from 'react';
import { RESOURCES } from 'app/locales/resources';
import { SAMPLE_MEMBERS, SAMPLE_PASSWORD } from '../scripts/sampleCommunityData';

const { zh, ja } = RESOURCES;

const TERMS = [
  [zh.common.tabs.listen, ja.common.tabs.listen, 'Listen', 'records for 12 s; press again after 3 s to stop'],
  [zh.candidates.title, ja.candidates.title, 'Candidates', 'the likely birds, each with its score'],
  [zh.candidates.confirm, ja.candidates.confirm, 'Confirm', 'unlocks that bird’s card'],
  [zh.common.tabs.garden, ja.common.tabs.garden, 'Garden', 'your birds on their branches'],
  [
    zh.common.tabs.plaza,
    ja.common.tabs.plaza,
    'Plaza',
    `sign in as ${SAMPLE_MEMBERS[0].username}, password ${SAMPLE_PASSWORD}`,
  ],
  [zh.common.tabs.settings, ja.common.tabs.settings, 'Settings', 'language, backup and licences'],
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
