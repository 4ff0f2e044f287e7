/** The three sheets that both tabs share. The store alone decides which are open. */
import { useMemo } from 'react';
import FilterForm from '../components/sheets/FilterForm';
import ListNotes from '../components/sheets/ListNotes';
import RentalDetails from '../components/sheets/RentalDetails';
import RentalList from '../components/sheets/RentalList';
import Sheet, { type SheetControls } from '../components/sheets/Sheet';
import useBackButton from '../hooks/common/useBackButton';
import useFilters from '../hooks/common/useFilters';
import useOpenRentals from '../hooks/common/useOpenRentals';
import useRentalFacts from '../hooks/sheets/useRentalFacts';
import useSheet from '../hooks/sheets/useSheet';
import useWebLink from '../hooks/sheets/useWebLink';
import { countText } from '../services/wording';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sheetClosed } from '../store/overlaySlice';
import {
  selectCatalog,
  selectMatches,
  selectTopSheet,
} from '../store/selectors';

function DetailSheet({ id, ...controls }: SheetControls & { id: string }) {
  const { find, agencyOf, sample, distances, isBehindShore } = useRentalFacts();
  const property = find(id);
  const link = useWebLink(property.listingUrl);
  return (
    <Sheet title={property.title} {...controls}>
      <RentalDetails
        property={property}
        agency={agencyOf(property)}
        distance={
          distances && `${distances.to(property)} ${distances.originText}`
        }
        behindShore={isBehindShore(property)}
        sample={sample}
        onOpenListing={link.open}
        linkProblem={link.problem}
      />
    </Sheet>
  );
}

function ListSheet({ ids, ...controls }: SheetControls & { ids: string[] }) {
  const { spotterView, find, agencyOf, sample, distances, isBehindShore } =
    useRentalFacts();
  const open = useOpenRentals();
  const originText = spotterView?.preview ? distances?.originText : undefined;
  const notes = useMemo(
    () => <ListNotes originText={originText} sample={sample} />,
    [originText, sample],
  );
  return (
    <Sheet title={countText(ids.length, 'rental')} notes={notes} {...controls}>
      <RentalList
        properties={ids.map(find)}
        agencyOf={agencyOf}
        distanceTo={distances?.to}
        isBehindShore={isBehindShore}
        onChoose={property => open([property], spotterView)}
      />
    </Sheet>
  );
}

function FiltersSheet(controls: SheetControls) {
  const { agencies } = useAppSelector(selectCatalog);
  const matches = useAppSelector(selectMatches);
  const filters = useFilters();
  return (
    <Sheet title="Filters" {...controls}>
      <FilterForm
        values={filters.values}
        agencies={agencies}
        mostBedrooms={filters.limits.mostBedrooms}
        matchCount={matches.length}
        emptyReason={filters.emptyReason}
        onChange={filters.change}
        onReset={filters.reset}
        onDone={controls.onClose}
      />
    </Sheet>
  );
}

export default function Sheets() {
  const dispatch = useAppDispatch();
  const top = useAppSelector(selectTopSheet);
  const filters = useSheet('filtersOpen');
  const list = useSheet('listedIds');
  const detail = useSheet('detailId');
  useBackButton(() => top && dispatch(sheetClosed(top)), top !== undefined);

  return (
    <>
      {filters.content && (
        <FiltersSheet key={filters.key} {...filters.controls} />
      )}
      {list.content && (
        <ListSheet key={list.key} ids={list.content} {...list.controls} />
      )}
      {detail.content !== null && (
        <DetailSheet
          key={detail.key}
          id={detail.content}
          {...detail.controls}
        />
      )}
    </>
  );
}
