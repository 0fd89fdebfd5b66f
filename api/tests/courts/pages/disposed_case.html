<h2 id='chHeading'>Prl. Civil Judge and JMFC, Mysuru</h2>
<h3>Case Details</h3>
<table class="case_details_table">
<tr><th>Case Type</th><td>C.C.</td></tr>
<tr><th>Registration Number</th><td>77/2024</td></tr>
<tr><th>CNR Number</th><td>KAMS030000772024</td></tr>
</table>
<h3>Case Status</h3>
<table>
<tr><th>Decision Date</th><td>03rd June 2025</td></tr>
<tr><td>Case Status </td><td>Case disposed</td></tr>
<tr><td>Nature of Disposal</td><td>Contested--ACQUITTED</td></tr>
</table>
<h3>Petitioner and Advocate</h3>
<ul><li>1) State<br />Advocate- APP<br /></li></ul>
<h3>Respondent and Advocate</h3>
<ul><li>1) XXXXXXX<br />2) Syed Rafiq&nbsp;<br>3) Syed Rafiq</li></ul>
<h3>FIR Details</h3>
<table>
<thead><tr><th>Field</th><th>Details</th></tr></thead>
<tr><th>Police Station</th><th> Lashkar PS</th></tr>
<tr><th>FIR Number</th><td> 0031</td></tr>
<tr><th>Year</th><td> 2023 </td></tr>
</table>
<h3>Case History</h3>
<table>
<thead><th>Judge</th><th>Business on Date</th><th>Hearing Date</th><th>Purpose of Hearing</th></thead>
<tr><td>JMFC</td><td>03-06-2025</td><td></td><td>Disposed</td></tr>
<tr><td>JMFC</td><td>22-05-2025</td><td>03-06-2025</td><td>Judgment</td></tr>
<tr><td>JMFC</td><td>22-05-2025</td><td>22-05-2025</td><td>Restored</td></tr>
</table>
<h3>Interim Orders </h3>
<table>
<tr><th>Order Number</th><th>&nbsp;Order Date </th><th>Order Details</th></tr>
<tr><td>&nbsp;1</td><td>22-05-2025</font></td><td><a onclick=displayPdf('1')>Deposition</a></td></tr>
</table></tbody></table>
<table><tr><td><h3>Final Orders / Judgements </h3></td></tr></table>
<table>
<tr><th>Order Number</th><th>Order Date</th><th>Order Details</th></tr>
<tr><td>2</td><td>03-06-2025</td><td><span><a aria-label='Interim Orders'>Order sheet</a></td></tr>
<tr><td>3</td><td>03-06-2025</td><td><span><a aria-label='Interim Orders'>Judgment</a></td></tr>
</table>
