import { AppText, Badge, Card, ListRow } from '../../components';
import { getMarketName, getProductName } from '../../domain/pricing';
import { useTextContext } from '../../i18n';

const MAX_ROW_COUNT = 8;

const SECTION_ICONS = {
  markets: 'map-marker-outline',
  suppliers: 'truck-outline',
  priceLists: 'file-document-outline',
  history: 'clock-outline',
  settings: 'cog-outline',
};

function getRecordName(sectionName, record, text) {
  switch (sectionName) {
    case 'markets':
      return getMarketName(record, text);
    case 'history':
      return getProductName(record.buildSnapshot, text);
    case 'settings':
      return text.t(`settings.names.${record.id}`);
    default:
      return record.name;
  }
}

/** Lists the changed records first, because they replace existing data. */
export function ImportChangesCard({ section }) {
  const text = useTextContext();
  const { t } = text;
  const { name, added, changed, unchangedCount } = section;
  const records = [...changed, ...added];
  const summary = Object.entries({
    added: added.length,
    changed: changed.length,
    unchanged: unchangedCount,
  })
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`library.import.counts.${kind}`, { count }))
    .join(' · ');

  return (
    <Card
      isList
      icon={SECTION_ICONS[name]}
      title={t(`library.sections.${name}`)}
      accessory={
        <AppText variant="caption" color="secondaryText">
          {summary}
        </AppText>
      }
    >
      {records.slice(0, MAX_ROW_COUNT).map((record, index) => (
        <ListRow
          key={record.id}
          title={getRecordName(name, record, text)}
          trailing={
            index < changed.length ? (
              <Badge tone="warning" label={t('library.import.changed')} />
            ) : (
              <Badge tone="success" label={t('library.import.added')} />
            )
          }
        />
      ))}
      {records.length > MAX_ROW_COUNT && (
        <ListRow
          titleColor="secondaryText"
          title={t('library.import.more', {
            count: records.length - MAX_ROW_COUNT,
          })}
        />
      )}
    </Card>
  );
}
