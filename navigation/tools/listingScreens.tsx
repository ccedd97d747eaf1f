import type {Listing} from '../../domain/multiCache/listing/parseListing';
import {PasteListingScreen} from '../../screens/multiCache/PasteListingScreen';
import {ReviewListingScreen} from '../../screens/multiCache/ReviewListingScreen';
import {ToolsStack} from './ToolsStack';

export type ListingRoutes = {
  PasteListing: undefined;
  ReviewListing: {listing: Listing};
};

export const LISTING_SCREENS = (
  <ToolsStack.Group>
    <ToolsStack.Screen
      name="PasteListing"
      getComponent={() => PasteListingScreen}
    />
    <ToolsStack.Screen
      name="ReviewListing"
      getComponent={() => ReviewListingScreen}
    />
  </ToolsStack.Group>
);
