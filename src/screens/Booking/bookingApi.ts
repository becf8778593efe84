import type { BookingOverview, SlugAvailability } from '../../../domain/api/booking';
import { serverApi } from '../../api/serverApi';

export const {
  useGetBookingOverviewQuery,
  useGetSlugAvailabilityQuery,
  useLazyGetSlugAvailabilityQuery,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getBookingOverview: build.query<BookingOverview, void>({
      query: () => ({ method: 'GET', path: '/booking/overview' }),
    }),
    getSlugAvailability: build.query<SlugAvailability, string>({
      query: (slug) => ({ method: 'GET', path: `/booking/slugs/${slug}` }),
    }),
  }),
});
