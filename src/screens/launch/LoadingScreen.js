import BrandHeader from '~components/BrandHeader';
import {LoadingState} from '~components/Common';
import ScreenLayout from '~containers/ScreenLayout';

const LoadingScreen = () => (
  <ScreenLayout header={<BrandHeader />}>
    <LoadingState label="Loading your tradies…" />
  </ScreenLayout>
);

export default LoadingScreen;
