import BrandHeader from '~components/BrandHeader';
import {StateMessage} from '~components/Common';
import ScreenLayout from '~containers/ScreenLayout';
import ScrollContent from '~containers/ScrollContent';

const UpdateRequiredScreen = () => (
  <ScreenLayout header={<BrandHeader />}>
    <ScrollContent>
      <StateMessage
        icon="cellphone-arrow-down"
        title="Update Pegboard"
        message="Your data was saved by a newer version and is still safe on this phone. Update the app from your app store to open it."
      />
    </ScrollContent>
  </ScreenLayout>
);

export default UpdateRequiredScreen;
