<center><center><span>Civil Courts, Mysuru</span><br/><span>In the court of&nbsp;:&nbsp;Smt. Nalini Hegade</span><br/>
<span>Prl. Senior Civil Judge</span><br/></center>Civil Cases Listed on&nbsp;22-04-2025</center>
<table id='dispTable'>
<thead><tr><th>Sr No</th><th>Cases</th><th>Party Name</th><th>Advocate Name</th></tr></thead>
<tr><td colspan=3><td></tr>
<tr><td colspan='6'>EVIDENCE</td></tr><td colspan='6'></td>
<tr><td>1</td><td><a onClick="viewHistory('205200004482022','KAMS020004482022',3)">View</a>O.S./448/2023<br/><br>Next hearing date:- 22-04-2025</td>
<td>Lakshmi Devamma<br/>versus<br/>Srinivas VS Gowda</td><td>K R Shivanna<br/><br/>B S Prakash</td></tr>
<tr><td colspan='6'>ORDERS</td></tr>
<tr><td>2</td><td>M.C./9/2024<br/></td><td>XXXXXXX<br/>versus<br/>XXXXXXX</td><td><br/><br/></td></tr>
</table>
