/** The three sheets that both tabs share. The store alone decides which are open. */
import FilterForm from '../components/sheets/FilterForm';
import RentalDetails from '../components/sheets/RentalDetails';
import RentalList from '../components/sheets/RentalList';
import Sheet, { type SheetControls } from '../components/sheets/Sheet';
import useBackButton from '../hooks/common/useBackButton';
import useFilters from '../hooks/common/useFilters';
import useOpenRentals from '../hooks/common/useOpenRentals';
import useDistances from '../hooks/sheets/useDistances';
import useSheet from '../hooks/sheets/useSheet';
import useWebLink from '../hooks/sheets/useWebLink';
import { countText } from '../services/wording';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sheetClosed } from '../store/overlaySlice';
import {
  selectAgencyOf,
  selectCatalog,
  selectIsSample,
  selectMatches,
  selectPropertyFinder,
  selectTopSheet,
} from '../store/selectors';

function DetailSheet({ id, ...controls }: SheetControls & { id: string }) {
  const property = useAppSelector(selectPropertyFinder)(id);
  const agency = useAppSelector(selectAgencyOf)(property);
  const sample = useAppSelector(selectIsSample);
  const spotterView = useAppSelector(state => state.overlay.spotterView);
  const distances = useDistances(spotterView?.preview ?? false);
  const link = useWebLink(property.listingUrl);
  return (
    <Sheet title={property.title} {...controls}>
      <RentalDetails
        property={property}
        agency={agency}
        distance={
          distances && `${distances.to(property)} ${distances.originText}`
        }
        sample={sample}
        onOpenListing={link.open}
        linkProblem={link.problem}
      />
    </Sheet>
  );
}

function ListSheet({ ids, ...controls }: SheetControls & { ids: string[] }) {
  const properties = ids.map(useAppSelector(selectPropertyFinder));
  const agencyOf = useAppSelector(selectAgencyOf);
  const spotterView = useAppSelector(state => state.overlay.spotterView);
  const distances = useDistances(spotterView?.preview ?? false);
  const open = useOpenRentals();
  return (
    <Sheet title={countText(ids.length, 'rental')} {...controls}>
      <RentalList
        properties={properties}
        agencyOf={agencyOf}
        distanceTo={distances?.to}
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
