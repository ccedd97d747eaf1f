import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadCodeTableIndex} from '../../assets/code-tables/loader';
import {classifyRanking} from '../../domain/symbolSearch/rankTables';
import type {TableMatch} from '../../domain/symbolSearch/rankTables';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLanguage} from '../../hooks/useLanguage';
import {ListCard} from '../common/ListCard';
import {SectionTitle} from '../common/SectionTitle';
import {MatchRow} from './MatchRow';

interface MatchListProps {
  /** Best first, and not empty. */
  matches: readonly TableMatch[];
  onOpen: (tableId: string) => void;
}

const MAX_ROW_COUNT = 8;

export function MatchList({matches, onOpen}: MatchListProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const namesById = Object.fromEntries(
    loadCodeTableIndex().map(({id, name}) => [id, name[language]]),
  );
  useAnnouncement(
    t('symbolSearch.bestMatch', {name: namesById[matches[0].tableId]}),
  );

  return (
    <>
      <SectionTitle>
        {t(`symbolSearch.rankingQuality.${classifyRanking(matches)}`)}
      </SectionTitle>
      <ListCard>
        {matches.slice(0, MAX_ROW_COUNT).map(match => (
          <MatchRow
            key={match.tableId}
            match={match}
            name={namesById[match.tableId]}
            onOpen={onOpen}
          />
        ))}
      </ListCard>
    </>
  );
}
