import au from '../../../data/rates/au.json';
import ie from '../../../data/rates/ie.json';
import nz from '../../../data/rates/nz.json';
import uk from '../../../data/rates/uk.json';
import ukSct from '../../../data/rates/uk-sct.json';
import ukWls from '../../../data/rates/uk-wls.json';
import us from '../../../data/rates/us.json';
import usAk from '../../../data/rates/us-ak.json';
import usAl from '../../../data/rates/us-al.json';
import usAr from '../../../data/rates/us-ar.json';
import usAz from '../../../data/rates/us-az.json';
import usCa from '../../../data/rates/us-ca.json';
import usCo from '../../../data/rates/us-co.json';
import usCt from '../../../data/rates/us-ct.json';
import usDc from '../../../data/rates/us-dc.json';
import usDe from '../../../data/rates/us-de.json';
import usFl from '../../../data/rates/us-fl.json';
import usGa from '../../../data/rates/us-ga.json';
import usHi from '../../../data/rates/us-hi.json';
import usIa from '../../../data/rates/us-ia.json';
import usId from '../../../data/rates/us-id.json';
import usIl from '../../../data/rates/us-il.json';
import usIn from '../../../data/rates/us-in.json';
import usKs from '../../../data/rates/us-ks.json';
import usKy from '../../../data/rates/us-ky.json';
import usLa from '../../../data/rates/us-la.json';
import usMa from '../../../data/rates/us-ma.json';
import usMd from '../../../data/rates/us-md.json';
import usMe from '../../../data/rates/us-me.json';
import usMi from '../../../data/rates/us-mi.json';
import usMn from '../../../data/rates/us-mn.json';
import usMo from '../../../data/rates/us-mo.json';
import usMs from '../../../data/rates/us-ms.json';
import usMt from '../../../data/rates/us-mt.json';
import usNc from '../../../data/rates/us-nc.json';
import usNd from '../../../data/rates/us-nd.json';
import usNe from '../../../data/rates/us-ne.json';
import usNh from '../../../data/rates/us-nh.json';
import usNj from '../../../data/rates/us-nj.json';
import usNm from '../../../data/rates/us-nm.json';
import usNv from '../../../data/rates/us-nv.json';
import usNy from '../../../data/rates/us-ny.json';
import usOh from '../../../data/rates/us-oh.json';
import usOk from '../../../data/rates/us-ok.json';
import usOr from '../../../data/rates/us-or.json';
import usPa from '../../../data/rates/us-pa.json';
import usRi from '../../../data/rates/us-ri.json';
import usSc from '../../../data/rates/us-sc.json';
import usSd from '../../../data/rates/us-sd.json';
import usTn from '../../../data/rates/us-tn.json';
import usTx from '../../../data/rates/us-tx.json';
import usUt from '../../../data/rates/us-ut.json';
import usVa from '../../../data/rates/us-va.json';
import usVt from '../../../data/rates/us-vt.json';
import usWa from '../../../data/rates/us-wa.json';
import usWi from '../../../data/rates/us-wi.json';
import usWv from '../../../data/rates/us-wv.json';
import usWy from '../../../data/rates/us-wy.json';
import release from '../../../data/rates/version.json';
import { assembleRateSet } from './assembleRateSet';

export const bundledRateSet = assembleRateSet({
  ...release,
  jurisdictions: [
    au,
    ie,
    nz,
    uk,
    ukSct,
    ukWls,
    us,
    usAk,
    usAl,
    usAr,
    usAz,
    usCa,
    usCo,
    usCt,
    usDc,
    usDe,
    usFl,
    usGa,
    usHi,
    usIa,
    usId,
    usIl,
    usIn,
    usKs,
    usKy,
    usLa,
    usMa,
    usMd,
    usMe,
    usMi,
    usMn,
    usMo,
    usMs,
    usMt,
    usNc,
    usNd,
    usNe,
    usNh,
    usNj,
    usNm,
    usNv,
    usNy,
    usOh,
    usOk,
    usOr,
    usPa,
    usRi,
    usSc,
    usSd,
    usTn,
    usTx,
    usUt,
    usVa,
    usVt,
    usWa,
    usWi,
    usWv,
    usWy,
  ],
});
