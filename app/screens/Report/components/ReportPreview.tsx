import { Fragment, type ReactElement } from 'react';

import { Panel, Text } from '../../../design-system';

/** Shows `text` unchanged, with the first line of each multi-line paragraph emphasized. */
export function ReportPreview({ text }: { text: string }): ReactElement {
  const lines = text.split('\n');
  return (
    <Panel>
      <Text testID="report-preview" selectable>
        {lines.map((line, index) => {
          const isHeading = !lines[index - 1] && Boolean(lines[index + 1]);
          return (
            <Fragment key={index}>
              {index > 0 && '\n'}
              {isHeading ? <Text variant="rowTitle">{line}</Text> : line}
            </Fragment>
          );
        })}
      </Text>
    </Panel>
  );
}
