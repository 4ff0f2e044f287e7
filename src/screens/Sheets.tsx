/** The three sheets that both tabs share. */
import FilterForm from '../components/sheets/FilterForm';
import RentalDetails from '../components/sheets/RentalDetails';
import RentalList from '../components/sheets/RentalList';
import Sheet from '../components/sheets/Sheet';
import useDistances from '../hooks/sheets/useDistances';
import useFilters from '../hooks/common/useFilters';
import useOpenRentals from '../hooks/common/useOpenRentals';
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
} from '../store/selectors';

function DetailSheet({ id }: { id: string }) {
  const dispatch = useAppDispatch();
  const property = useAppSelector(selectPropertyFinder)(id);
  const agency = useAppSelector(selectAgencyOf)(property);
  const sample = useAppSelector(selectIsSample);
  const spotterView = useAppSelector(state => state.overlay.spotterView);
  const distances = useDistances(spotterView?.preview ?? false);
  const link = useWebLink(property.listingUrl);
  return (
    <Sheet
      title={property.title}
      onClosed={() => dispatch(sheetClosed('detailId'))}
    >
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

function ListSheet({ ids }: { ids: string[] }) {
  const dispatch = useAppDispatch();
  const properties = ids.map(useAppSelector(selectPropertyFinder));
  const agencyOf = useAppSelector(selectAgencyOf);
  const spotterView = useAppSelector(state => state.overlay.spotterView);
  const distances = useDistances(spotterView?.preview ?? false);
  const open = useOpenRentals();
  return (
    <Sheet
      title={countText(ids.length, 'rental')}
      onClosed={() => dispatch(sheetClosed('listedIds'))}
    >
      <RentalList
        properties={properties}
        agencyOf={agencyOf}
        distanceTo={distances?.to}
        onChoose={property => open([property], spotterView)}
      />
    </Sheet>
  );
}

function FiltersSheet() {
  const dispatch = useAppDispatch();
  const { agencies } = useAppSelector(selectCatalog);
  const matches = useAppSelector(selectMatches);
  const filters = useFilters();
  return (
    <Sheet
      title="Filters"
      onClosed={() => dispatch(sheetClosed('filtersOpen'))}
    >
      <FilterForm
        values={filters.values}
        agencies={agencies}
        mostBedrooms={filters.limits.mostBedrooms}
        matchCount={matches.length}
        emptyReason={filters.emptyReason}
        onChange={filters.change}
        onReset={filters.reset}
      />
    </Sheet>
  );
}

export default function Sheets() {
  const { filtersOpen, listedIds, detailId } = useAppSelector(
    state => state.overlay,
  );
  return (
    <>
      {filtersOpen && <FiltersSheet />}
      {listedIds && <ListSheet ids={listedIds} />}
      {detailId !== null && <DetailSheet id={detailId} />}
    </>
  );
}
