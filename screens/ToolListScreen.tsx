import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {SearchField} from '../components/common/SearchField';
import {MultiCacheCard} from '../components/multiCache/MultiCacheCard';
import {COORDINATE_TOOLS} from '../components/tools/catalog/coordinateTools';
import {PUZZLE_TOOLS} from '../components/tools/catalog/puzzleTools';
import {TOOL_GROUPS} from '../components/tools/catalog/ToolMetadata';
import {ToolSection} from '../components/tools/list/ToolSection';
import {createSearchMatcher, createSearchText} from '../domain/text/search';
import type {ToolsScreenProps} from '../navigation/routes';

export function ToolListScreen({
  navigation,
}: ToolsScreenProps<'ToolList'>): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const allTools = useMemo(
    () =>
      [...COORDINATE_TOOLS, ...PUZZLE_TOOLS].map(tool => ({
        ...tool,
        searchText: createSearchText([t(tool.titleKey), t(tool.keywordsKey)]),
      })),
    [t],
  );

  const isMatch = createSearchMatcher(query);
  const showsMultiCache = isMatch(
    createSearchText([t('tools.list.multiCacheKeywords')]),
  );
  const sections = TOOL_GROUPS.map(group => ({
    group,
    tools: allTools.filter(
      tool => tool.group === group && isMatch(tool.searchText),
    ),
  })).filter(({tools}) => tools.length > 0);

  return (
    <ScrollScreen
      title={t('common.tabs.tools')}
      subtitle={t('tools.list.subtitle')}
      overlap={24}>
      <SearchField
        label={t('tools.list.search')}
        value={query}
        onChangeText={setQuery}
      />
      {showsMultiCache && <MultiCacheCard />}
      {sections.map(({group, tools}) => (
        <ToolSection
          key={group}
          title={t(`tools.list.groups.${group}`)}
          tools={tools}
          onSelect={tool => navigation.navigate(tool.id)}
        />
      ))}
      {sections.length === 0 && !showsMultiCache && (
        <EmptyState
          icon={SearchX}
          title={t('tools.list.noMatchTitle')}
          message={t('tools.list.noMatchMessage')}>
          <Button
            variant="primary"
            label={t('tools.list.openAutoDecode')}
            onPress={() => navigation.navigate('AutoDecode')}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
