<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
	<gesmes:subject>Stand-in reference rates</gesmes:subject>
	<Cube>
		<Cube time='2027-01-08'>
			<Cube currency='USD' rate='1.1700'/>
			<Cube currency='JPY' rate='180.00'/>
			<Cube currency='CZK' rate='24.000'/>
			<Cube currency='DKK' rate='7.4600'/>
			<Cube currency='GBP' rate='0.87000'/>
			<Cube currency='HUF' rate='380.00'/>
			<Cube currency='PLN' rate='4.3000'/>
			<Cube currency='RON' rate='5.2000'/>
			<Cube currency='SEK' rate='11.0000'/>
			<Cube currency='CHF' rate='0.9300'/>
			<Cube currency='NOK' rate='11.5000'/>
			<Cube currency='AUD' rate='1.7500'/>
			<Cube currency='BRL' rate='6.0000'/>
			<Cube currency='CAD' rate='1.6200'/>
			<Cube currency='CNY' rate='8.0000'/>
			<Cube currency='HKD' rate='9.1000'/>
			<Cube currency='KRW' rate='1700.00'/>
			<Cube currency='SGD' rate='1.5000'/>
			<Cube currency='ILS' rate='3.6000'/>
			<Cube currency='MXN' rate='21.0000'/>
			<Cube currency='NZD' rate='2.0000'/>
			<Cube currency='ZAR' rate='19.5000'/>
		</Cube>
	</Cube>
</gesmes:Envelope>
